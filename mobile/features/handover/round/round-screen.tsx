import type { SignOff } from '@yardline/domain/sign-off';
import { signingStatement } from '@yardline/domain/statement';
import type { Href } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { goBack } from '@/components/header';
import { Screen } from '@/components/screen';
import { Spinner } from '@/components/states';
import { discardRound } from '@/features/outbox/draft-cards';
import { useDrafts } from '@/features/outbox/hooks';
import type { DraftHandle } from '@/features/outbox/use-draft';
import { SignOffField } from '@/features/sign-off/sign-off-field';
import { useAction } from '@/hooks/use-action';
import { failureOf } from '@/store/failure';
import { serverNow } from '@/store/store';
import type { Answers, Filled } from '../answers';
import { findingsOf } from '../findings';
import { pinnedNote } from '../pinned-note';
import { needsNewSignature, withSignOff } from '../signing';
import { CHANGED_AFTER_SIGNING, signOffError } from '../step-errors';

interface RoundScreenProps {
  title: string;
  /** The round's own, which its drafts share. */
  href: string;
  draft: Pick<DraftHandle<Answers>, 'error'>;
  /** The round as `filledRound` gives it, and how to store its signature. */
  filled: Filled;
  onSigned: (change: Pick<Answers, 'signature' | 'signed'>) => void;
  /** Those that the save is for. */
  cars: Filled[];
  /** The other pinned button. With `isLeading` it is the next thing to do. Without it, that is the signature. */
  other?: { label: string; onPress: () => void; isLeading: boolean };
  /** Pinned, since the car that it concerns may be scrolled out of sight. */
  warning?: string | false;
  saveLabel: string;
  /** Queues the cars. What it throws is shown, and the drafts stay. */
  onSave: () => Promise<void>;
  /** Stands below the signature. */
  below?: ReactNode;
  backTo?: Href;
  /** The cars. */
  children: ReactNode;
}

/** A truck's cars over one sign-off. */
export function RoundScreen({ title, filled, cars, ...props }: RoundScreenProps): ReactNode {
  const drafts = useDrafts().filter(({ href }) => href === props.href);
  const [showErrors, setShowErrors] = useState(false);
  // A refusal is shown only until the cars change, which may have mended it.
  const [refused, setRefused] = useState<{ message: string; cars: unknown }>();
  const refusal = refused && refused.cars === filled.subject.terms.cars ? refused.message : undefined;
  const [isLeaving, setLeaving] = useState(false);

  const scroller = useRef<ScrollView>(null);
  const [padRequests, setPadRequests] = useState(0);
  useEffect(() => {
    if (padRequests === 0) return;
    const frame = requestAnimationFrame(() => scroller.current?.scrollToEnd({ animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [padRequests]);

  function signOff(next: SignOff | null): void {
    const { signature, signed } = withSignOff(filled, next, serverNow().toISOString());
    props.onSigned({ signature, signed });
  }

  /** A long list hides the sign-off, so a pinned button leads to it. */
  function showPad(): void {
    signOff({ outcome: 'signed', name: '', strokes: [] });
    setPadRequests(padRequests + 1);
  }

  function leave(): void {
    setLeaving(true);
    goBack(props.backTo);
  }

  const [save, busy] = useAction(
    async () => {
      setRefused(undefined);
      setShowErrors(true);
      if (signOffError(filled)) return;
      await props.onSave();
      leave();
    },
    (error) => setRefused({ message: failureOf(error).message, cars: filled.subject.terms.cars }),
  );
  const [discard] = useAction(async () => (await discardRound(drafts)) && leave());

  if (isLeaving) {
    return (
      <Screen title={title}>
        <Spinner />
      </Screen>
    );
  }

  const count = cars.length;
  const signedFor = cars
    .filter(({ form }) => !form.signature)
    .map((car) => ({ vehicle: car.subject.vehicle, as_signed: findingsOf(car).as_signed }));
  const isOutdated = needsNewSignature(filled);
  const { signature } = filled.form;
  const toSign = signedFor.length > 0 &&
    !signature && { label: 'Get signature', isLeading: true, onPress: showPad };
  const other = props.other ?? (toSign || undefined);
  const unmet = showErrors ? signOffError(filled) : undefined;
  const message = props.draft.error ?? (isOutdated ? CHANGED_AFTER_SIGNING : (unmet ?? refusal));
  return (
    <Screen
      title={title}
      backTo={props.backTo}
      scrollRef={scroller}
      tools={drafts.length > 0 && <IconButton icon="trash-outline" label="Discard draft" onPress={discard} />}
      actionsNote={pinnedNote(message, props.warning)}
      actions={
        <>
          {other && (
            <Button
              grow
              size="large"
              variant={other.isLeading ? 'filled' : 'outlined'}
              label={other.label}
              disabled={busy}
              onPress={other.onPress}
            />
          )}
          {(count > 0 || !other) && (
            <Button
              grow
              size="large"
              variant={other?.isLeading ? 'outlined' : 'filled'}
              label={props.saveLabel}
              disabled={count === 0}
              busy={busy}
              onPress={save}
            />
          )}
        </>
      }
    >
      {props.children}
      {count > 0 && (
        <>
          {signedFor.length > 0 && (
            <SignOffField
              // The pad is shown empty, so that one more stroke cannot renew an old signature.
              value={
                isOutdated && signature?.outcome === 'signed' ? { ...signature, strokes: [] } : signature
              }
              statement={signingStatement(filled.subject.kind, signedFor)}
              onChange={signOff}
              error={isOutdated ? undefined : unmet}
            />
          )}
          {props.below}
        </>
      )}
    </Screen>
  );
}
