import { useLingui } from '@lingui/react/macro';
import { CHAT_LIMITS, countCharacters, MessageBodySchema } from '@table-tennis/contract';
import { radii, sizes } from '@table-tennis/theme';
import { router } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import * as v from 'valibot';
import {
  Column,
  FieldError,
  FONTS,
  Icon,
  IconButton,
  Row,
  Touchable,
  useActiveColorScheme,
  useColors,
} from '../../../ui';
import { useStorageErrorGuard } from '../../common/errorMessages';
import { usePushPermissionPrompt } from '../../notifications/usePushPermissionPrompt';
import { getProposalHref } from '../links';
import { useDraft } from '../useDraft';
import { useOutbox } from '../useOutbox';

const MAX_FONT_SCALE = 1.3;
const LINE_HEIGHT = 22;

export function Composer({ conversationId, onSend }: { conversationId: string; onSend: () => void }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const { fontScale } = useWindowDimensions();
  const outbox = useOutbox();
  const guardStorageError = useStorageErrorGuard();
  const requestPushPermission = usePushPermissionPrompt();
  const [draft, setDraft] = useDraft(`message.${conversationId}`);
  const canSend = v.safeParse(MessageBodySchema, draft).success;
  const singleLineHeight = sizes.touchTarget + LINE_HEIGHT * (Math.min(fontScale, MAX_FONT_SCALE) - 1);

  function sendDraft(): void {
    outbox.enqueueMessage({ conversationId, content: { kind: 'text', body: draft } });
    setDraft('');
    onSend();
    requestPushPermission();
  }

  function getErrorMessage(): string | undefined {
    if (canSend || draft.trim() === '') return undefined;
    const maxLength = CHAT_LIMITS.messageMaxLength;
    if (countCharacters(draft) > maxLength) return t`Use up to ${maxLength} characters.`;
    return t`This text has hidden characters that can’t be sent. Type it instead of pasting it.`;
  }

  const errorMessage = getErrorMessage();
  const borderColor = errorMessage === undefined ? colors.border : colors.negative;
  return (
    <Column gap={6}>
      <FieldError message={errorMessage} />
      <Row gap={8} align="flex-end">
        <IconButton
          variant="tonal"
          label={t`Propose a match`}
          icon={CalendarPlus}
          onPress={() => router.push(getProposalHref(conversationId))}
        />
        <TextInput
          aria-label={t`Your message`}
          placeholder={t`Your message`}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          value={draft}
          onChangeText={setDraft}
          style={[
            styles.input,
            // Returns to one line as soon as a message of several lines is sent.
            draft === '' && { height: singleLineHeight },
            { color: colors.text, backgroundColor: colors.surface, borderColor },
          ]}
        />
        <Touchable
          aria-label={t`Send`}
          disabled={!canSend}
          onPress={() => guardStorageError(sendDraft)}
          style={[styles.sendButton, { backgroundColor: canSend ? colors.sideA : colors.surfaceMuted }]}
        >
          <Icon source={ArrowUp} color={canSend ? 'onSide' : 'textMuted'} />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: 16,
    paddingTop: 10,
    paddingBottom: 10,
    borderWidth: 1,
    borderRadius: sizes.touchTarget / 2,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
