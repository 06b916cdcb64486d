import { useSyncExternalStore, type ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { color, layout, radius, space, text } from '@/constants/theme';
import { DialogLayer } from '@/platform/dialog-layer';
import { failureOf } from '@/store/failure';
import { Button } from './button';
import { observable } from './observable';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const openQuestion = observable<(Question & { answer: (confirmed: boolean) => void }) | null>(null);

/** Answers no to the open question, if there is one. */
export function dismissQuestion(): void {
  openQuestion.get()?.answer(false);
}

export function confirm(question: Question): Promise<boolean> {
  dismissQuestion();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      openQuestion.set(null);
      resolve(confirmed);
    };
    openQuestion.set({ ...question, answer });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });
}

/** The user answered no to a question. Forms and `useAction` then stop without showing an error. */
export class CancelledByUser extends Error {}

/** Goes on only after a yes. */
export async function confirmOrStop(question: Question): Promise<void> {
  if (!(await confirm(question))) throw new CancelledByUser();
}

/** Sends a call; if the server answers with a warning, asks the user and sends it again, confirmed. */
export async function withConfirmation<Answer>(
  call: (confirmed: true | undefined) => Promise<Answer>,
  confirmLabel = 'Save anyway',
): Promise<Answer> {
  try {
    return await call(undefined);
  } catch (error) {
    const { code, message } = failureOf(error);
    if (code !== 'confirmation_required') throw error;
    await confirmOrStop({ title: 'Are you sure?', message, confirmLabel });
    return call(true);
  }
}

export function DialogHost(): ReactNode {
  const question = useSyncExternalStore(openQuestion.subscribe, openQuestion.get);
  if (!question) return null;
  return (
    <DialogLayer label={question.title} onDismiss={() => question.answer(false)}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <Text role="heading" aria-level={2} style={text.section}>
            {question.title}
          </Text>
          {question.message && (
            <ScrollView>
              <Text style={[text.body, styles.message]}>{question.message}</Text>
            </ScrollView>
          )}
          <View style={[layout.row, styles.buttons]}>
            <Button
              grow
              variant="outlined"
              label={question.cancelLabel ?? 'Cancel'}
              onPress={() => question.answer(false)}
            />
            <Button
              grow
              danger={question.danger}
              label={question.confirmLabel}
              onPress={() => question.answer(true)}
            />
          </View>
        </View>
      </View>
    </DialogLayer>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    backgroundColor: color.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '90%',
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.card,
  },
  message: { color: color.mutedBright, lineHeight: 22 },
  buttons: { marginTop: space.sm, alignItems: 'stretch' },
});
