import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { GUTTER } from '../../components/theme/tokens';
import type { ArticleOrder } from '../../utils/search/searchTypes';
import { ui } from '../../utils/wording/ui';

export interface OrderSwitchProps {
  order: ArticleOrder;
  onOrder(order: ArticleOrder): void;
}

export function OrderSwitch({
  order,
  onOrder,
}: OrderSwitchProps): ReactElement {
  const isByRelevance = order === 'relevance';
  return (
    <Tappable
      role="switch"
      label={ui.search.orderSwitch}
      aria-checked={isByRelevance}
      onPress={() => onOrder(isByRelevance ? 'statute' : 'relevance')}
      style={styles.control}
    >
      <Icon name="order" tone="accent" size={14} />
      <AppText variant="small" tone="accent" style={styles.name}>
        {isByRelevance ? ui.search.byRelevance : ui.search.byStatute}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
  },
  name: { flexShrink: 1 },
});
