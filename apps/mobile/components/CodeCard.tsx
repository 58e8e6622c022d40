import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { palettes } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { moneyStyle } from '@/constants/typography';
import { sharePicture, shareText } from '@/lib/qr/share';
import { toast } from '@/lib/toast';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

type Props = {
  code: string;
  /** What kind of code it is, like "Invite code". */
  label: string;
  note?: string;
  /** The text to send, with the code in it. Without it there is no Share button. */
  shareMessage?: string;
};

const QR_SIZE = 184;

const sayItFailed = (): void => toast.error('That didn’t work. Read the code out instead.');

export function CodeCard({ code, label, note, shareMessage }: Props): ReactElement {
  const qr = useRef<Svg>(null);

  async function copy(): Promise<void> {
    if (await setStringAsync(code).catch(() => false)) toast.success('Code copied');
    else sayItFailed();
  }

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={`${label} as a QR code`} style={styles.qr}>
        {/* Cameras read dark on white, whatever the theme. */}
        <QRCode
          value={code}
          size={QR_SIZE}
          quietZone={space.xxl}
          color={palettes.light.text}
          backgroundColor={palettes.light.card}
          getRef={(svg: Svg | null) => (qr.current = svg)}
        />
      </View>
      <View>
        <Text variant="overline" center>
          {label}
        </Text>
        <Text
          testID="code"
          accessibilityLabel={[...code].join(' ')}
          selectable
          center
          maxFontSizeMultiplier={1.1}
          style={styles.code}
        >
          {code}
        </Text>
        {!!note && (
          <Text variant="small" tone="secondary" center>
            {note}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        <Button variant="secondary" icon={Copy} label="Copy" onPress={copy} style={styles.button} />
        {!!shareMessage && (
          <>
            <Button
              variant="secondary"
              icon={Share2}
              label="Share"
              onPress={() => shareText(shareMessage).catch(sayItFailed)}
              style={styles.button}
            />
            <Button
              variant="quiet"
              icon={QrCode}
              label="Send the QR picture"
              onPress={() => qr.current?.toDataURL((png) => sharePicture(png).catch(sayItFailed))}
              style={styles.wide}
            />
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  qr: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.card },
  code: { ...moneyStyle(36), letterSpacing: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
  wide: { width: '100%' },
});
