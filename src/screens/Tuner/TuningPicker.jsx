import {useState} from 'react';
import {View} from 'react-native';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import Sheet from '../../components/common/Sheet';
import {formatStrings} from '../../domain/tuner/tunerText';
import {TUNINGS} from '../../domain/tuner/tunings';

const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

function TuningOption({tuning, isSelected, onPress}) {
  const strings = formatStrings(tuning);
  return (
    <ListRow
      role="radio"
      aria-label={`${tuning.instrument}, ${tuning.name}`}
      aria-checked={isSelected}
      icon={tuning.icon}
      title={joinParts(tuning.instrument, strings && tuning.name)}
      subtitle={strings || tuning.name}
      trailing={isSelected ? <Icon name="check" color="accent" /> : null}
      onPress={onPress}
    />
  );
}

/** Shows the current tuning, and opens a sheet with all of them. */
export default function TuningPicker({tuning, onSelect}) {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(tuningId) {
    setIsOpen(false);
    onSelect(tuningId);
  }

  return (
    <Card isPadded={false}>
      <ListRow
        icon={tuning.icon}
        title={tuning.instrument}
        subtitle={joinParts(tuning.name, formatStrings(tuning))}
        aria-label={`Instrument: ${tuning.instrument}, ${tuning.name}`}
        trailing={<Icon name="chevron-down" />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title="Instrument and tuning"
        onClose={() => setIsOpen(false)}>
        <View role="radiogroup">
          <ListGroup>
            {TUNINGS.map(option => (
              <TuningOption
                key={option.id}
                tuning={option}
                isSelected={option === tuning}
                onPress={() => handleSelect(option.id)}
              />
            ))}
          </ListGroup>
        </View>
      </Sheet>
    </Card>
  );
}
