import { useLingui } from '@lingui/react/macro';
import { radii } from '@table-tennis/theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Offering } from '../../adapters/billing';
import { Badge, Column, DisplayText, Icon, Row, Text, Touchable, useColors } from '../../ui';
import { useFormat } from '../common/useFormat';
import { MONTHS_PER_YEAR, PAID_TIER_NAMES } from './offerings';

type PlanCardProps = { offering: Offering; isSelected: boolean; isCurrent: boolean; onSelect: () => void };

export function PlanCard({ offering, isSelected, isCurrent, onSelect }: PlanCardProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { formatNumber } = useFormat();
  const { tier, period, currencyCode } = offering;
  const price = formatNumber(offering.price, { style: 'currency', currency: currencyCode });
  const monthlyPrice = formatNumber(offering.price / MONTHS_PER_YEAR, { style: 'currency', currency: currencyCode });
  const benefits =
    tier === 'plus'
      ? [t`Unlimited matches`]
      : [t`Unlimited matches`, t`Your full statistics history`, t`Get listed as a coach`];
  const markStyle = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.textMuted };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[
        styles.card,
        isCurrent && styles.currentCard,
        { backgroundColor: colors.surface, borderColor: isSelected ? colors.accent : colors.border },
      ]}
    >
      <Row gap={8}>
        <View style={[styles.radioMark, markStyle]}>
          {isSelected && <Icon source={Check} color="onAccent" size={16} />}
        </View>
        <DisplayText size={28}>{PAID_TIER_NAMES[tier]}</DisplayText>
        <Column flex={1}>
          <Text variant="heading" align="right">
            {period === 'annual' ? t`${price} a year` : t`${price} a month`}
          </Text>
          {period === 'annual' && (
            <Text variant="caption" color="textMuted" align="right">
              {t`${monthlyPrice} a month`}
            </Text>
          )}
        </Column>
      </Row>
      {benefits.map((benefit) => (
        <Row key={benefit} gap={11} style={styles.benefit}>
          <Icon source={Check} color="positive" size={18} />
          <Text style={styles.benefitText}>{benefit}</Text>
        </Row>
      ))}
      {isCurrent && <Badge label={t`Your plan`} tone="positive" style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: 14, paddingVertical: 13, borderWidth: 2, borderRadius: radii.card },
  benefit: { paddingLeft: 3 },
  benefitText: { flex: 1 },
  radioMark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
  // The badge is centred on the card's top border.
  currentCard: { marginTop: 8, paddingTop: 18 },
  badge: { position: 'absolute', top: -13, left: 14 },
});
