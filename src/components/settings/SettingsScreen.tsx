import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { column, spacing } from '@/theme';
import { DefaultsGroup } from './DefaultsGroup';
import { PermissionsGroup } from './PermissionsGroup';
import { RemindersGroup } from './RemindersGroup';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.page}>
        <Text variant="display" role="heading">
          Settings
        </Text>
        <DefaultsGroup />
        <RemindersGroup />
        <PermissionsGroup />
        <RowGroup caption="About">
          <Row
            label="About ads"
            hint="One banner on the Lists screen, hidden while you're offline, and no other kind of ad. No ad service is connected, so it sends nothing."
          />
          <Row
            label="Your data"
            hint="Everything stays on this device, with no account and no backup. The app goes online only to read a link that you give it, and that page's picture."
          />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { ...column, gap: spacing.lg, padding: spacing.md } });
