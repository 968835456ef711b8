import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './icon';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles } from './theme';
import { iconSize, radius, space, stroke } from './tokens';

export interface TimelineStep {
  label: string;
  state: 'done' | 'current' | 'upcoming' | 'stopped';
  time?: string;
  detail?: string;
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }) {
  // Steps that led to a stop are not drawn in the colour of success.
  const isInVain = steps.some(({ state }) => state === 'stopped');
  return (
    <View role="list">
      {steps.map((step, index) => (
        <Step key={index} {...step} isInVain={isInVain} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

interface StepProps extends TimelineStep {
  isInVain: boolean;
  isLast: boolean;
}

function Step({ label, state, time, detail, isInVain, isLast }: StepProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const spoken = [label, t(`common.step.${state}`), time, detail].filter(Boolean).join(', ');
  const fill = styles[state === 'done' && isInVain ? 'inVain' : state];
  const isLatest = state === 'current' || state === 'stopped';

  return (
    <Row accessible role="listitem" aria-label={spoken} gap="md" align="stretch">
      <Stack gap="none" align="center">
        <View style={[styles.node, fill]}>
          {state === 'done' && <Icon icon={Check} size="sm" tone="onSolid" />}
          {state === 'stopped' && <Icon icon={X} size="sm" tone="onSolid" />}
        </View>
        {!isLast && <View style={[styles.thread, state === 'done' && fill]} />}
      </Stack>
      <Stack gap="none" fills style={!isLast && styles.spaced}>
        <Row justify="space-between" align="baseline">
          <Text
            variant={isLatest ? 'strong' : 'body'}
            tone={state === 'upcoming' ? 'muted' : 'default'}
          >
            {label}
          </Text>
          <Text variant="small" tone="muted" isTabular>
            {time}
          </Text>
        </Row>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  node: {
    width: iconSize.lg,
    height: iconSize.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  done: { backgroundColor: tones.success.solid },
  inVain: { backgroundColor: tones.neutral.solid },
  stopped: { backgroundColor: tones.danger.solid },
  current: {
    borderWidth: stroke.bar + stroke.thin,
    borderColor: tones.accent.solid,
    boxShadow: `0 0 0 ${space.xs}px ${tones.accent.soft}`,
  },
  upcoming: { borderWidth: stroke.thick, borderColor: colors.edge },
  thread: { flex: 1, width: stroke.thick, backgroundColor: colors.edge },
  spaced: { paddingBottom: space.xl },
}));
