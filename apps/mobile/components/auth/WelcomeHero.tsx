import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BadgeMedal } from '@/components/art/BadgeMedal';
import { Coach } from '@/components/art/Coach';
import { RewardCoin } from '@/components/art/RewardCoin';
import { ProgressBar } from '@/components/ProgressBar';
import { ILLUSTRATION_PICTURES } from '@/constants/illustrations';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';

const CLEAR_PERCENT = 60;
/** The scene is laid out at this size, then scaled to fit the screen. */
const SCENE = { width: 340, height: 280 };
const PHOTO = { width: 216, height: 162 };
/** What the words and buttons beneath it need. */
const REST_OF_SCREEN = 440;

/** Pip beside a goal whose picture is coming clear. */
export function WelcomeHero(): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const fit = Math.min((width - space.xl) / SCENE.width, (height - REST_OF_SCREEN) / SCENE.height);
  const scale = Math.min(1.2, Math.max(0.5, fit));
  const { source } = ILLUSTRATION_PICTURES.bike;
  return (
    <View aria-hidden style={[styles.stage, { minHeight: SCENE.height * scale }]}>
      <View style={[styles.scene, { transform: [{ scale }] }]}>
        <View style={styles.goal}>
          <View style={styles.photo}>
            <Image source={source} alt="" style={PHOTO} />
            <View style={styles.hazy}>
              <Image source={source} alt="" blurRadius={12} style={styles.blurred} />
            </View>
          </View>
          <ProgressBar percent={CLEAR_PERCENT} label="Bike" showPercent />
        </View>
        <View style={styles.medal}>
          <BadgeMedal tier="gold" size={72} />
        </View>
        <View style={styles.coin}>
          <RewardCoin size={40} />
        </View>
        <View style={styles.coach}>
          <Coach mood="cheering" size={170} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  scene: { ...SCENE, position: 'absolute' },
  goal: {
    position: 'absolute',
    top: space.lg,
    right: space.sm,
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.thumb}, 0 16px 40px ${colors.shadow}`,
    transform: [{ rotate: '5deg' }],
  },
  photo: { overflow: 'hidden', borderRadius: radius.card },
  hazy: {
    position: 'absolute',
    width: '100%',
    height: `${100 - CLEAR_PERCENT}%`,
    overflow: 'hidden',
    borderBottomWidth: 2,
    borderBottomColor: colors.green,
    backgroundColor: colors.raised,
  },
  blurred: { ...PHOTO, opacity: 0.55 },
  medal: { position: 'absolute', top: 0, left: space.xxl, transform: [{ rotate: '-12deg' }] },
  coin: { position: 'absolute', right: space.xxl, bottom: 0, transform: [{ rotate: '14deg' }] },
  coach: { position: 'absolute', left: 0, bottom: 0 },
}));
