import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { NameForm } from '@/components/auth/NameForm';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useSave';
import { meApi } from '@/lib/api/meApi';
import { timeZoneChoices, timeZoneName } from '@/lib/timeZones';
import { Initial } from './Initial';

export function ProfileRows(): ReactElement {
  const { display_name, role, family_id, time_zone } = useMe().user;
  const [open, setOpen] = useState<'name' | 'zone'>();
  const [updateMe] = meApi.useUpdateMeMutation();
  const close = (): void => setOpen(undefined);
  const zone = useSave((next: string) => updateMe({ time_zone: next }).unwrap().then(close));
  const setsZone = role === 'parent' || !family_id;

  return (
    <>
      <RowGroup>
        <Row
          title={display_name}
          subtitle="Change name"
          left={<Initial name={display_name} role={role} />}
          onPress={() => setOpen('name')}
        />
        <Row
          icon={Clock}
          title={family_id ? 'Family time zone' : 'Time zone'}
          value={timeZoneName(time_zone)}
          onPress={setsZone ? () => setOpen('zone') : undefined}
        />
      </RowGroup>
      <Sheet visible={open === 'name'} title="Your name" onClose={close}>
        <NameForm
          initialName={display_name}
          submitLabel="Save"
          onSubmit={(name) => updateMe({ display_name: name }).unwrap().then(close)}
        />
      </Sheet>
      <Sheet visible={open === 'zone'} title="Time zone" onClose={close}>
        <Text tone="secondary">It decides when a day and a week begin, wherever you travel.</Text>
        <RowGroup>
          {timeZoneChoices(time_zone).map((choice) => (
            <Row
              key={choice}
              title={timeZoneName(choice)}
              control="radio"
              checked={choice === time_zone}
              disabled={zone.saving}
              onPress={() => zone.save(choice)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
