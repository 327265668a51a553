import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';

import licences from '../../../assets/licences.json';
import { CardSegment } from '../../components/Card/CardSegment';
import { Icon } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { styles } from './styles';

export function LicencesScreen(): ReactNode {
  const paddingBottom = useBottomPadding();
  const [expandedName, setExpandedName] = useState<string | null>(null);

  return (
    <Screen>
      <NavigationHeader title="Licences" />
      <FlashList
        contentContainerStyle={[styles.list, { paddingBottom }]}
        data={licences}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, licence, text }, index }) => {
          const isExpanded = name === expandedName;
          return (
            <CardSegment
              isFirst={index === 0}
              isLast={index === licences.length - 1}>
              <ListRow
                title={name}
                subtitle={licence}
                trailing={
                  <Icon
                    name={isExpanded ? 'chevron-up' : 'chevron-down'}
                    size={20}
                    color="textSecondary"
                  />
                }
                onPress={() => setExpandedName(isExpanded ? null : name)}
              />
              {isExpanded && (
                <Text
                  variant="caption"
                  color="textSecondary"
                  style={styles.licenceText}>
                  {text}
                </Text>
              )}
            </CardSegment>
          );
        }}
      />
    </Screen>
  );
}
