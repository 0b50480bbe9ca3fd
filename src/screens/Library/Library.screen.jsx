import {useState} from 'react';
import {Keyboard} from 'react-native';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import LoadingState from '../../components/common/LoadingState';
import Screen from '../../components/common/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import TabHeader from '../../components/common/TabHeader';
import TextField from '../../components/common/TextField';
import LayerList from '../../components/feature/layers/LayerList';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import EmptyLibrary from './EmptyLibrary';
import FreeLayerCard from './FreeLayerCard';
import LayerMenu from './LayerMenu';
import styles from './Library.style';
import {useFileImport} from './useFileImport';
import {useLayerActions} from './useLayerActions';
import {useLibraryFilter} from './useLibraryFilter';

const SEGMENTS = [
  {value: 'my', label: 'My'},
  {value: 'presets', label: 'Presets'},
];

export default function LibraryScreen() {
  const {isPremium} = usePremiumGate();
  const filter = useLibraryFilter();
  const actions = useLayerActions();
  const {pickFile, isImporting} = useFileImport();
  // `layer` stays set while the sheet closes.
  const [menu, setMenu] = useState({layer: null, isVisible: false});
  const hasFreeLayerCard = !isPremium && filter.segment === 'my';

  const getRowProps = layer => ({
    action: (
      <IconButton
        icon="dots-vertical"
        label={`Actions for ${layer.title}`}
        variant="plain"
        onPress={() => {
          Keyboard.dismiss();
          setMenu({layer, isVisible: true});
        }}
      />
    ),
  });

  function renderContent() {
    if (isImporting) {
      return <LoadingState message="Opening the file…" />;
    }
    if (filter.isSegmentEmpty) {
      return (
        <EmptyLibrary
          onCreate={actions.create}
          onBrowsePresets={() => filter.setSegment('presets')}
        />
      );
    }
    if (filter.layers.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          title="Nothing found"
          message="No title or author here matches your search.">
          <Button
            label="Clear search"
            variant="secondary"
            isCompact
            onPress={() => filter.setQuery('')}
          />
        </EmptyState>
      );
    }
    return (
      <LayerList
        key={filter.listKey}
        layers={filter.layers}
        getRowProps={getRowProps}
        footer={hasFreeLayerCard ? <FreeLayerCard /> : null}
      />
    );
  }

  const header = (
    <>
      <TabHeader title="Library">
        <IconButton
          icon="tray-arrow-down"
          label="Import file"
          onPress={pickFile}
        />
        <IconButton
          icon="plus"
          label="New layer"
          variant="gradient"
          onPress={actions.create}
        />
      </TabHeader>
      <SegmentedControl
        label="Collection"
        options={SEGMENTS}
        value={filter.segment}
        onChange={filter.setSegment}
      />
      {!filter.isSegmentEmpty && (
        <TextField
          label="Search title or author"
          placeholder="Search title or author"
          isLabelHidden
          icon="magnify"
          value={filter.query}
          onChangeText={filter.setQuery}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          boxStyle={styles.searchBox}
        />
      )}
    </>
  );

  return (
    <>
      <Screen isTab isScrollable={filter.layers.length === 0} header={header}>
        {renderContent()}
      </Screen>
      {menu.layer && (
        <LayerMenu
          {...menu}
          actions={actions}
          isPremium={isPremium}
          onClose={() => setMenu({...menu, isVisible: false})}
        />
      )}
    </>
  );
}
