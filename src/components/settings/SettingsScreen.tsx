import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BackupGroup } from '@/components/backup/BackupGroup';
import { ImportRow } from '@/components/import/ImportRow';
import { ExportRow } from '@/components/send/SendRows';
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
        <BackupGroup />
        <RowGroup caption="Import and export">
          <ImportRow />
          <ExportRow />
        </RowGroup>
        <PermissionsGroup />
        <RowGroup caption="About">
          <Row
            label="About ads"
            hint="One banner on the Lists screen, hidden while you're offline, and no other kind of ad. No ad service is connected, so it sends nothing."
          />
          <Row
            label="Your data"
            hint="Your wishes stay on this device, with no account and no cloud. They leave it only when you back up, export or share them, or move to a new Android phone. The app goes online only for links, price checks and their pictures, and only when you ask: with a tap, or by sharing a link to it."
          />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { ...column, gap: spacing.lg, padding: spacing.md } });
