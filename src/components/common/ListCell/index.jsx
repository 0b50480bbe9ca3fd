import {View} from 'react-native';
import {useStyles} from '../../../hooks/useStyles';
import createStyles from './style';

/** One slice of a card, for rows of a virtualized list that look like a ListGroup. */
export default function ListCell({isFirst, isLast, children}) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}
