import {View} from 'react-native';
import Button from 'common/Button/Button';
import Notice from 'common/Notice/Notice';
import useAction from 'hooks/useAction';
import useServices from 'hooks/useServices';
import styles from './styles';

/** Shown after the supervisor leaves a session whose last save failed. */
const UnsavedProgressNotice = () => {
  const {repository} = useServices();
  const {runAction, isBusy} = useAction(repository.retryUnsavedProgress);
  return (
    repository.hasUnsavedProgress() && (
      <View style={styles.banner}>
        <Notice
          tone="danger"
          message="The end of the last session is not saved yet. Free some storage without closing TenTurns."
          action={
            <Button label="Save now" isBusy={isBusy} onPress={runAction} />
          }
        />
      </View>
    )
  );
};

export default UnsavedProgressNotice;
