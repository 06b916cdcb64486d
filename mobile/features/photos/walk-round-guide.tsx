import { VIEW_LABELS, VIEWS, type View as CarView } from '@yardline/domain/views';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { color, layout, radius, space, text } from '@/constants/theme';
import { WhereToStand } from './where-to-stand';

const PICTURE = 96;

const DIRECTIONS: Record<CarView, string> = {
  front_left: 'The front and the whole left side',
  rear_left: 'The rear and the whole left side',
  rear_right: 'The rear and the whole right side',
  front_right: 'The front and the whole right side',
  dashboard: 'Ignition on, with the odometer',
  interior: 'The seats, through an open door',
};

interface WalkRoundGuideProps {
  /** The view to take now. Undefined when none is left. */
  view: CarView | undefined;
  taken: CarView[];
  onSkip: (view: CarView) => void;
}

/** Stands over the camera's picture, and says which view comes next. */
export function WalkRoundGuide({ view, taken, onSkip }: WalkRoundGuideProps): ReactNode {
  return (
    <View style={[layout.formWidth, styles.guide]}>
      <View style={layout.row}>
        {view ? (
          <WhereToStand view={view} height={PICTURE} />
        ) : (
          <Icon
            name="checkmark-circle"
            size={44}
            tint={taken.length === VIEWS.length ? color.success : color.muted}
          />
        )}
        <View aria-live="polite" style={layout.fill}>
          <Text style={text.section}>
            {view ? VIEW_LABELS[view] : `${taken.length} of ${VIEWS.length} views taken`}
          </Text>
          <Text style={text.label}>{view ? DIRECTIONS[view] : 'Take more photos, or tap Done'}</Text>
        </View>
        {view && (
          <Button
            variant="plain"
            label="Skip"
            accessibilityLabel={`Skip ${VIEW_LABELS[view].toLowerCase()}`}
            onPress={() => onSkip(view)}
          />
        )}
      </View>
      <View aria-hidden style={styles.marks}>
        {VIEWS.map((each) => (
          <View
            key={each}
            style={[styles.mark, taken.includes(each) && styles.taken, each === view && styles.current]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
  marks: { flexDirection: 'row', gap: space.xs },
  mark: { flex: 1, height: 4, borderRadius: radius.small, backgroundColor: color.rule },
  taken: { backgroundColor: color.success },
  current: { backgroundColor: color.accent },
});
