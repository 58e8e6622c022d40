import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { DemoSignIn } from '@/components/demo/DemoSignIn';
import { SignedOutEntries } from '@/components/savings/SignedOutEntries';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/layout';
import { useSession } from '@/hooks/useSession';
import { GreenWash } from './GreenWash';
import { WelcomeHero } from './WelcomeHero';

export function Welcome(): ReactElement {
  const { people } = useSession();
  return (
    <Screen back={people.length > 0} backdrop={<GreenWash />} contentStyle={styles.page}>
      <SignedOutEntries />
      <WelcomeHero />
      <View style={styles.group}>
        <Text heading variant="title" center>
          Save for it.{'\n'}
          <Text variant="title" tone="green">
            See it come clear.
          </Text>
        </Text>
        <Text tone="secondary" center>
          Pick a goal, record what you put aside, and watch its photo appear.
        </Text>
      </View>
      <DemoSignIn />
      <View style={styles.group}>
        <Button label="I'm a kid" onPress={() => router.push('/birth-year')} />
        <Button
          label="I'm a parent"
          variant="secondary"
          onPress={() => router.push('/sign-in?role=parent')}
        />
        <Button
          label="I have an invite code"
          variant="quiet"
          onPress={() => router.push('/birth-year?invited=yes')}
        />
        <Touchable role="link" onPress={() => router.push('/privacy')} style={styles.promise}>
          <Text variant="caption" tone="secondary" center>
            For US families. No money moves. No ads.{' '}
            <Text variant="caption" style={styles.link}>
              Privacy
            </Text>
          </Text>
        </Touchable>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.xl },
  group: { gap: space.sm },
  promise: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
