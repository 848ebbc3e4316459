import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatAddress } from '../../domain/display/address';
import type { NamedAddress } from '../../domain/display/display';
import { useStyles } from './DisplaysScreen.styles';

export function Place({ place }: { place: NamedAddress }): ReactElement {
  return (
    <View style={useStyles().place}>
      <AppText variant="heading">{place.name}</AppText>
      <AppText variant="caption" muted>
        {formatAddress(place)}
      </AppText>
    </View>
  );
}
