import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ProgressRing from '../../components/common/ProgressRing';
import Screen from '../../components/common/Screen';
import StackHeader from '../../components/common/StackHeader';
import Text from '../../components/common/Text';
import ImportForm from './ImportForm';
import {getDefaultTitle, getErrorText} from './melodyImportText';
import {useMelodyFile} from './useMelodyFile';

function ReadingProgress({progress}) {
  const percent = Math.round(100 * progress);
  return (
    <ProgressRing fraction={progress} size={112} strokeWidth={8} color="accent">
      <Text
        role="progressbar"
        aria-label="Reading the file"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        variant="figure"
        isTabular>
        {percent}%
      </Text>
    </ProgressRing>
  );
}

/** Route params: `path` of a temporary file, which the screen removes, and its `fileName`. */
export default function MelodyImportScreen({navigation, route}) {
  const {path, fileName} = route.params;
  const {progress, file, error} = useMelodyFile(path);
  const header = <StackHeader title="Import melody" isModal />;
  const defaultTitle = getDefaultTitle(fileName);
  const closeScreen = () => navigation.isFocused() && navigation.goBack();

  if (file) {
    return (
      <ImportForm header={header} file={file} defaultTitle={defaultTitle} />
    );
  }
  return (
    <Screen header={header}>
      {error ? (
        <EmptyState icon="file-alert-outline" {...getErrorText(error)}>
          <Button label="Go back" onPress={closeScreen} />
        </EmptyState>
      ) : (
        <EmptyState
          illustration={<ReadingProgress progress={progress} />}
          title="Finding the melody"
          message={fileName ?? defaultTitle}>
          <Button
            label="Cancel"
            variant="secondary"
            isCompact
            onPress={closeScreen}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
