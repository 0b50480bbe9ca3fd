import {View} from 'react-native';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import {useMicrophonePermission} from '../../hooks/useMicrophonePermission';
import styles from './Settings.style';

const ROW_PROPS_BY_STATUS = {
  granted: {icon: 'microphone', subtitle: 'Allowed', subtitleColor: 'inTune'},
  undetermined: {icon: 'microphone-outline', subtitle: 'Not asked yet'},
  denied: {
    icon: 'microphone-off',
    subtitle: 'Denied',
    subtitleColor: 'offPitch',
  },
};

export default function MicrophoneCard() {
  const {status, canRequest, requestPermission, openSettings} =
    useMicrophonePermission();
  const rowProps = ROW_PROPS_BY_STATUS[status];

  return (
    <Card isPadded={false} style={styles.microphoneCard}>
      <ListRow
        accessible
        role="group"
        aria-label={`Microphone, ${rowProps.subtitle}`}
        title="Microphone"
        {...rowProps}
        style={styles.microphoneRow}
      />
      <View style={styles.microphoneActions}>
        {canRequest && (
          <Button
            variant="tinted"
            isCompact
            label="Request"
            onPress={requestPermission}
            style={styles.microphoneAction}
          />
        )}
        {status !== 'undetermined' && (
          <Button
            variant={status === 'denied' ? 'tinted' : 'secondary'}
            isCompact
            label="Open system settings"
            onPress={openSettings}
            style={styles.microphoneAction}
          />
        )}
      </View>
    </Card>
  );
}
