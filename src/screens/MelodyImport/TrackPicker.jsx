import {FlatList, View} from 'react-native';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import {formatCount} from '../../domain/format/formatText';
import {useStyles} from '../../hooks/useStyles';
import createStyles from './MelodyImport.style';
import {listTrackNames} from './melodyImportText';

function TrackCard({track, name, isSuggested, isSelected, onPress}) {
  const styles = useStyles(createStyles);
  const detail = isSuggested
    ? 'Likely melody'
    : formatCount(track.notes.length, 'note');
  return (
    <Card
      role="radio"
      aria-label={`${name}, ${detail}`}
      aria-checked={isSelected}
      isPadded={false}
      onPress={onPress}
      style={[styles.trackCard, isSelected && styles.selectedTrackCard]}>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={20}
        color={isSelected ? 'accent' : 'mutedText'}
      />
      <View style={styles.shrinking}>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="detail" color={isSelected ? 'accentText' : 'mutedText'}>
          {detail}
        </Text>
      </View>
    </Card>
  );
}

/** A row of the file's tracks, with the suggested one first. */
export default function TrackPicker({file, selectedIndex, onSelect}) {
  const styles = useStyles(createStyles);
  const {tracks, suggestedTrackIndex} = file;
  const names = listTrackNames(tracks);
  const otherIndices = tracks
    .map((_, index) => index)
    .filter(index => index !== suggestedTrackIndex);

  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="mutedText">
        Choose one of {formatCount(tracks.length, 'track')}
      </Text>
      <FlatList
        horizontal
        role="radiogroup"
        aria-label="Track"
        data={[suggestedTrackIndex, ...otherIndices]}
        extraData={selectedIndex}
        keyExtractor={String}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.trackList}
        contentContainerStyle={styles.trackListContent}
        renderItem={({item: index}) => (
          <TrackCard
            track={tracks[index]}
            name={names[index]}
            isSuggested={index === suggestedTrackIndex}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        )}
      />
    </View>
  );
}
