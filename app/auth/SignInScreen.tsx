import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Logo } from '@/components/ui/Logo';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useFeedback } from '@/hooks/useFeedback';
import { useHasLargeTextOnPhone } from '@/hooks/useFontScale';
import { useSession } from '@/hooks/useSession';
import { useSignIn } from '@/hooks/useSignIn';

/** Part of the logo, so it keeps its size at every text setting. */
const WORDMARK_STYLE = { fontSize: 36, lineHeight: 46 };

function Brand(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="mb-5 items-center">
      <Logo size={104} />
      <Text
        role="heading"
        variant="title"
        color="primary-dark"
        allowFontScaling={false}
        style={WORDMARK_STYLE}
        className="mt-3"
      >
        {t('common.appName')}
      </Text>
      <Text color="text-muted" className="text-center">
        {t('auth.tagline')}
      </Text>
    </View>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { startDemo } = useSession();
  const { showError } = useFeedback();
  const { attempt, submitSignIn } = useSignIn();
  const [organizationUrl, setOrganizationUrl] = useState('');
  // Under the logo, the error would be where the toast appears.
  const needsRoomForError = useHasLargeTextOnPhone() && attempt.status === 'failed';

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <MessageScreen>
        <View className="w-full max-w-md grow justify-center gap-3.5 self-center">
          {!needsRoomForError && <Brand />}
          <View className="gap-4 rounded-[22px] bg-panel p-4">
            <TextField
              label={t('auth.organizationUrl')}
              icon="business-outline"
              placeholder={t('auth.organizationUrlExample')}
              value={organizationUrl}
              onChangeText={setOrganizationUrl}
              onSubmitEditing={() => submitSignIn(organizationUrl)}
              error={attempt.status === 'failed' ? attempt.cause : null}
              inputMode="url"
              enterKeyHint="go"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <Button
              label={t('auth.signIn')}
              isBusy={attempt.status === 'pending'}
              onPress={() => submitSignIn(organizationUrl)}
            />
          </View>
          <Button
            label={t('auth.tryDemo')}
            variant="secondary"
            icon="play-outline"
            isDisabled={attempt.status === 'pending'}
            onPress={() => startDemo().catch(showError)}
          />
          <Caption className="text-center">{t('auth.demoNote')}</Caption>
        </View>
      </MessageScreen>
    </KeyboardAvoidingView>
  );
}
