import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import Sheet from '../../components/common/Sheet';
import ReadingCurve from '../../components/feature/meter/ReadingCurve';
import ReadingDetails from '../../components/feature/meter/ReadingDetails';

/** Shows the reading just taken, with or without Premium. Takes the fields of a FinishedReading. */
export default function FinishedReadingSheet({
  isVisible,
  reading,
  curve,
  reason,
  isSaved,
  onRetry,
  onClose,
}) {
  return (
    <Sheet
      isVisible={isVisible}
      title={isSaved ? 'Reading saved' : 'Reading not saved yet'}
      onClose={onClose}>
      {!isSaved && (
        <Notice
          icon="alert-outline"
          message="Free up some space on this phone, then try again."
          actionLabel="Try again"
          onAction={onRetry}
        />
      )}
      {reason === 'limit' && (
        <Notice message="This reading reached the limit of 8 hours." />
      )}
      <ReadingDetails reading={reading}>
        <ReadingCurve curve={curve} />
      </ReadingDetails>
      <Button variant="secondary" label="Done" onPress={onClose} />
    </Sheet>
  );
}
