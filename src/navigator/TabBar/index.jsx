import {View} from 'react-native';
import GradientFill from '../../components/common/GradientFill';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './style';

const MIN_BOTTOM_PADDING = 6;

export default function TabBar({state, descriptors, navigation, insets}) {
  const styles = useStyles(createStyles);

  function handlePress(route) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING)},
      ]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => handlePress(route)}
            style={styles.tab}>
            <View style={[styles.disc, !isSelected && styles.idleDisc]}>
              {isSelected && <GradientFill />}
              <Icon
                name={descriptors[route.key].options.iconName}
                size={20}
                color={isSelected ? 'onAccent' : 'mutedText'}
              />
            </View>
            <Text
              variant="axis"
              color={isSelected ? 'accentText' : 'mutedText'}
              maxFontSizeMultiplier={1.2}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
