import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { useSave } from '@/hooks/useSave';
import { groupsApi } from '@/lib/api/groupsApi';
import { toast } from '@/lib/toast';
import { RemoveButton } from './RemoveButton';

type Props = { goalId: string; userId: string; name: string; canLetIn: boolean };

export function JoinRequest({ name, canLetIn, ...place }: Props): ReactElement {
  const [letIn] = groupsApi.useLetInMutation();
  const { save, saving } = useSave(async () => {
    await letIn(place).unwrap();
    toast.success(`${name} is in.`);
  });
  return (
    <View>
      <Row
        title={name}
        subtitle={canLetIn ? 'Let in only people you know' : 'Ask a parent to let them in'}
        right={<RemoveButton name={name} {...place} />}
      />
      {canLetIn && (
        <Button
          label={`Let ${name} in`}
          loading={saving}
          onPress={() => void save()}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: space.md, marginBottom: space.md },
});
