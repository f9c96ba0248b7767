import {View} from 'react-native';
import sceneStyles from 'common/JunctionScene/styles';
import TurnPlate from 'common/JunctionScene/TurnPlate';
import ExampleScene, {ExampleSign} from './ExampleScene';
import {PICTURE_HEIGHT} from './styles';

const StudyPicture = ({exampleId, turn}) => (
  <ExampleScene height={PICTURE_HEIGHT} turn={turn}>
    <ExampleSign exampleId={exampleId} />
    <View style={sceneStyles.turnSlot}>
      <TurnPlate turn={turn} fontSize={20} />
    </View>
  </ExampleScene>
);

export default StudyPicture;
