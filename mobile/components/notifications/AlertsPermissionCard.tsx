import type { ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';
import { useAlertsPermission } from '@/hooks/useAlertsPermission';
import { t } from '@/i18n';

/** Explains notifications before the system asks about them. Shows nothing once they are allowed. */
export function AlertsPermissionCard({ dismissible }: { dismissible?: boolean }): ReactElement | null {
  const { permission, dismissed, allow, dismiss } = useAlertsPermission();
  if (permission === 'granted' || permission === 'unsupported' || (dismissible && dismissed)) return null;
  const action = permission === 'denied' ? 'openSettings' : 'allow';
  return (
    <Notice
      tone="brand"
      icon="notifications"
      title={t('notifications.permission.title')}
      message={t(`notifications.permission.${permission}`)}
    >
      <Button compact label={t(`notifications.permission.${action}`)} onPress={allow} />
      {dismissible && <Button compact variant="plain" label={t('notifications.permission.later')} onPress={dismiss} />}
    </Notice>
  );
}
