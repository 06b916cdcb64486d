import { SIGN_OFF_LABELS, type SignOff } from '@yardline/domain/sign-off';
import { useRef, useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import type { Choice } from '@/components/choice';
import { Options } from '@/components/form/options';
import { TextBox } from '@/components/form/text-box';
import { layout, text } from '@/constants/theme';
import { SignaturePad } from './signature-pad';

type Outcome = SignOff['outcome'] | 'none';

const CHOICES: Choice<Outcome>[] = [
  { value: 'none', label: 'Skip', tone: 'neutral' },
  { value: 'signed', label: 'Signature' },
  { value: 'nobody_present', label: SIGN_OFF_LABELS.nobody_present },
  { value: 'refused', label: SIGN_OFF_LABELS.refused },
];

interface SignOffFieldProps {
  /** A signature may still lack its name or strokes: check it with `signOffSchema` before saving. */
  value: SignOff | null;
  onChange: (value: SignOff | null) => void;
  /** What a signature says, in one sentence. It stands above the pad, and is stored with what is drawn. */
  statement?: string;
  label?: string;
  error?: string;
}

/** What the other party did at a handover. */
export function SignOffField({
  value,
  onChange,
  statement,
  label = 'Sign-off (optional)',
  error,
}: SignOffFieldProps): ReactNode {
  // Keeps the name and signature if another choice is tapped by mistake: the signer may have left by then.
  const entered = useRef<Omit<Extract<SignOff, { outcome: 'signed' }>, 'outcome'>>({ name: '', strokes: [] });

  // A draft that opens on a signature must not raise the keyboard.
  const [hasChosen, setChosen] = useState(false);

  function choose(outcome: Outcome): void {
    setChosen(true);
    const { name, strokes, statement: drawnUnder } = { ...entered.current, ...value };
    entered.current = { name, strokes, statement: drawnUnder };
    if (outcome === 'signed') onChange({ outcome, ...entered.current });
    else if (outcome === 'refused') onChange({ outcome, name });
    else onChange(outcome === 'none' ? null : { outcome });
  }

  return (
    <View style={layout.stack}>
      <Options label={label} choices={CHOICES} value={value?.outcome ?? 'none'} onChange={choose} />
      {value && value.outcome !== 'nobody_present' && (
        <TextBox
          label={value.outcome === 'signed' ? 'Name of the signer' : 'Who refused (optional)'}
          autoFocus={hasChosen && value.outcome === 'signed' && value.name === ''}
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={120}
          value={value.name ?? ''}
          onChange={(name) => onChange({ ...value, name })}
        />
      )}
      {value?.outcome === 'signed' && (
        <>
          {statement ? <Text style={text.body}>{statement}</Text> : null}
          <SignaturePad
            strokes={value.strokes}
            onChange={(strokes) => onChange({ ...value, strokes, statement })}
          />
        </>
      )}
      {error ? (
        <Text role="alert" style={text.error}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}
