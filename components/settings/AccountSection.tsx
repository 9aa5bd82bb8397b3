import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAccountScope } from '@/hooks/useAccountScope';
import { useFeedback } from '@/hooks/useFeedback';
import { useSession } from '@/hooks/useSession';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { isDemo, username, portalUrl } = useAccountScope().account;
  const { signOut } = useSession();
  const { requestConfirmation, showError } = useFeedback();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.account.signOutTitle'),
      message: t('settings.account.signOutMessage'),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Section title={t('settings.account.title')}>
      <Card className="gap-3">
        <ListRow
          leading={<IconTile icon={isDemo ? 'flask-outline' : 'person-outline'} />}
          title={isDemo ? t('settings.account.demoTitle') : username}
          subtitle={isDemo ? t('settings.account.demoSubtitle') : portalUrl}
        />
        <Button
          label={isDemo ? t('settings.account.leaveDemo') : t('auth.signOut')}
          variant="secondary"
          icon="log-out-outline"
          isCompact
          onPress={() => (isDemo ? signOut() : confirmSignOut()).catch(showError)}
        />
      </Card>
    </Section>
  );
}
