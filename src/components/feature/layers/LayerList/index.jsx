import {FlashList} from '@shopify/flash-list';
import {useSelector} from 'react-redux';
import {useOpenPractice} from '../../../../hooks/useOpenPractice';
import {selectBestScores} from '../../../../stores/slices/sessions';
import ListCell from '../../../common/ListCell';
import LayerRow from '../LayerRow';
import styles from './style';

// By default FlashList scrolls to hide a row that is inserted at the top.
const NO_SCROLL_ANCHORING = {disabled: true};

const getLayerId = layer => layer.id;

/**
 * A virtualized list of layers, each of which opens in Practice.
 * @param {object} props
 * @param {import('../../../../domain/layers/summarizeLayer').LayerSummary[]} props.layers
 * @param {(layer: object) => object} props.getRowProps Returns further props for a LayerRow.
 * @param {React.ReactElement} [props.header]
 * @param {React.ReactElement} [props.footer]
 */
export default function LayerList({layers, getRowProps, header, footer}) {
  const bestScores = useSelector(selectBestScores);
  const openPractice = useOpenPractice();

  const renderRow = ({item: layer, index}) => (
    <ListCell isFirst={index === 0} isLast={index === layers.length - 1}>
      <LayerRow
        layer={layer}
        bestPct={bestScores.get(layer.id)}
        onPress={() => openPractice(layer.id)}
        {...getRowProps(layer)}
      />
    </ListCell>
  );

  return (
    <FlashList
      data={layers}
      keyExtractor={getLayerId}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}
