import {useState} from 'react';
import {View} from 'react-native';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import Sheet from '../../components/common/Sheet';
import {formatStrings} from '../../domain/tuner/tunerText';
import {TUNINGS} from '../../domain/tuner/tunings';

function TuningRow({tuning, ...props}) {
  const subtitle = [tuning.name, formatStrings(tuning)]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      icon={tuning.icon}
      title={tuning.instrument}
      subtitle={subtitle}
      {...props}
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
      <TuningRow
        tuning={tuning}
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
              <TuningRow
                key={option.id}
                tuning={option}
                role="radio"
                aria-label={`${option.instrument}, ${option.name}`}
                aria-checked={option === tuning}
                trailing={
                  option === tuning ? (
                    <Icon name="check" color="accent" />
                  ) : null
                }
                onPress={() => handleSelect(option.id)}
              />
            ))}
          </ListGroup>
        </View>
      </Sheet>
    </Card>
  );
}
