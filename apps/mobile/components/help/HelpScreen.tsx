import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ContactSheet } from './ContactSheet';
import { GUIDES, type Guide } from './guides';

export function HelpScreen(): ReactElement {
  const [guide, setGuide] = useState<Guide>();
  const [writing, setWriting] = useState(false);
  return (
    <Screen title="Help" back>
      <RowGroup>
        <Row icon={Mail} title="Contact support" onPress={() => setWriting(true)} />
        <Row icon={ShieldCheck} title="Privacy" onPress={() => router.push('/privacy')} />
      </RowGroup>
      <RowGroup title="Guides">
        {GUIDES.map((each) => (
          <Row key={each.title} title={each.title} onPress={() => setGuide(each)} />
        ))}
      </RowGroup>
      {guide && (
        <Sheet visible title={guide.title} onClose={() => setGuide(undefined)}>
          {guide.paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Sheet>
      )}
      {writing && <ContactSheet onClose={() => setWriting(false)} />}
    </Screen>
  );
}
