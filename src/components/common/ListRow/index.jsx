import {View} from 'react-native';
import Icon from '../Icon';
import IconBadge from '../IconBadge';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './style';

/**
 * A row of a list or a menu. With `onPress` it is a button and shows a chevron.
 * @param {object} props Other props go to the container.
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.icon] Shown in a badge, unless `leading` is given.
 * @param {React.ReactNode} [props.leading]
 * @param {React.ReactNode} [props.trailing] Replaces the chevron; null removes it.
 */
export default function ListRow({
  title,
  titleColor = 'text',
  subtitle,
  subtitleColor = 'mutedText',
  icon,
  leading = icon && <IconBadge icon={icon} />,
  trailing,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const hasChevron = props.onPress && trailing === undefined;
  return (
    <Container {...props} style={[styles.row, style]}>
      {leading}
      <View style={styles.text}>
        <Text variant="strong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasChevron ? <Icon name="chevron-right" color="mutedText" /> : trailing}
    </Container>
  );
}
