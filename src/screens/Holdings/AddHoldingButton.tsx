import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandGradient } from '../../components/BrandGradient/BrandGradient';
import { Icon } from '../../components/Icon/Icon';
import { Touchable } from '../../components/Touchable/Touchable';
import { useStyles } from '../../hooks/useStyles';
import { themedStyles } from './styles';

export function AddHoldingButton(): ReactNode {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label="Add a holding"
      haptic="selection"
      onPress={() => navigation.navigate('HoldingForm')}
      style={styles.addButton}>
      <View style={styles.addButtonFace}>
        <BrandGradient isAlwaysLight />
        <View>
          <Icon name="plus" size={28} color="ink" />
        </View>
      </View>
    </Touchable>
  );
}
