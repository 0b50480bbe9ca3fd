import Text from '../Text';
import styles from './style';

export default function SectionLabel({children, style}) {
  return (
    <Text
      role="heading"
      variant="label"
      color="mutedText"
      style={[styles.label, style]}>
      {children}
    </Text>
  );
}
