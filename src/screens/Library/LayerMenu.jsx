import Icon from '../../components/common/Icon';
import IconBadge from '../../components/common/IconBadge';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import Sheet from '../../components/common/Sheet';
import {getLayerRestrictions} from '../../domain/layers/layerRestrictions';
import styles from './Library.style';

const RESTRICTION_TEXT = {
  preset: {
    edit: 'Duplicate it to make your own',
    share: 'Presets can’t be shared',
    delete: 'Presets stay in the app',
  },
  lockedByAuthor: {
    edit: 'Its author has prohibited editing',
    duplicate: 'Its author has prohibited copies',
  },
  lockedBySelf: {
    edit: 'Choose View to unlock it first',
    duplicate: 'Choose View to unlock it first',
  },
};

/** Only the icon is dimmed, so that the reason keeps its contrast. */
function ForbiddenRow({title, icon, reason}) {
  return (
    <ListRow
      accessible
      role="button"
      aria-disabled
      aria-label={`${title}. ${reason}`}
      title={title}
      titleColor="mutedText"
      subtitle={reason}
      leading={<IconBadge icon={icon} style={styles.forbiddenIcon} />}
    />
  );
}

/**
 * @param {object} props
 * @param {import('../../domain/layers/summarizeLayer').LayerSummary} props.layer
 * @param {ReturnType<import('./useLayerActions').useLayerActions>} props.actions
 */
export default function LayerMenu({
  layer,
  isVisible,
  isPremium,
  actions,
  onClose,
}) {
  const restrictions = getLayerRestrictions(layer);

  function renderRow(actionName, row) {
    const restriction = restrictions[actionName];
    if (restriction) {
      return (
        <ForbiddenRow
          {...row}
          reason={RESTRICTION_TEXT[restriction][actionName]}
        />
      );
    }
    function handlePress() {
      // The sheet still takes taps while it closes.
      if (isVisible) {
        onClose();
        actions[actionName](layer);
      }
    }
    return (
      <ListRow
        aria-label={row.title}
        trailing={null}
        {...row}
        onPress={handlePress}
      />
    );
  }

  return (
    <Sheet isVisible={isVisible} title={layer.title} onClose={onClose}>
      <ListGroup>
        {renderRow('practice', {title: 'Practise', icon: 'microphone'})}
        {restrictions.edit &&
          renderRow('view', {title: 'View', icon: 'eye-outline'})}
        {renderRow('edit', {title: 'Edit', icon: 'pencil-outline'})}
        {renderRow('share', {
          title: 'Share',
          icon: 'share-variant-outline',
          trailing: isPremium ? null : (
            <Icon name="crown-outline" size={18} color="accent" />
          ),
        })}
        {renderRow('duplicate', {title: 'Duplicate', icon: 'content-copy'})}
        {renderRow('delete', {
          title: 'Delete',
          titleColor: 'offPitch',
          icon: 'trash-can-outline',
        })}
      </ListGroup>
    </Sheet>
  );
}
