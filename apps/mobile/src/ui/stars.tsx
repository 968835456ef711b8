import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pressable } from './pressable';
import { Row } from './row';
import { useTheme } from './theme';
import { iconSize, radius } from './tokens';

const STARS = [1, 2, 3, 4, 5];

function StarMark({ isLit, size }: { isLit: boolean; size: keyof typeof iconSize }) {
  const { tones, colors } = useTheme();
  return (
    <Star
      aria-hidden
      size={iconSize[size]}
      strokeWidth={1.6}
      color={isLit ? tones.accent.solid : colors.outline}
      fill={isLit ? tones.accent.solid : 'none'}
    />
  );
}

export function Stars({ value }: { value: number }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('ratings.stars', { count: value })} gap="xs">
      {STARS.map((star) => (
        <StarMark key={star} size="md" isLit={star <= value} />
      ))}
    </Row>
  );
}

export function StarPicker({
  label,
  value,
  onChange,
}: {
  label: string;
  value: number;
  onChange: (stars: number) => void;
}) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={label} gap="xs">
      {STARS.map((star) => (
        <Pressable
          key={star}
          role="radio"
          aria-label={t('ratings.stars', { count: star })}
          aria-checked={star === value}
          onPress={() => onChange(star)}
          style={styles.target}
        >
          <StarMark size="xl" isLit={star <= value} />
        </Pressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
