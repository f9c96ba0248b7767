import {useMemo} from 'react';
import {View} from 'react-native';
import DuckPond from 'assets/scenery/examples/duck_pond.svg';
import Playground from 'assets/scenery/examples/playground.svg';
import {createViewport} from 'common/JunctionScene/projection';
import RestingStreet from 'common/JunctionScene/RestingStreet';
import Sign from 'common/JunctionScene/Sign';
import sceneStyles from 'common/JunctionScene/styles';
import styles, {PICTURE_WIDTH} from './styles';

// None of these is in the landmark catalog, so none can interfere with a route.
const EXAMPLES_BY_ID = {
  playground: {label: 'Playground', Picture: Playground},
  duck_pond: {label: 'Duck pond', Picture: DuckPond},
};

export const ExampleSign = ({exampleId = 'playground'}) => {
  const {label, Picture} = EXAMPLES_BY_ID[exampleId];
  return (
    <Sign label={label} fontSize={20}>
      <Picture width={84} height={84} />
    </Sign>
  );
};

/** A small junction, with children centred under its top edge. turn adds the road arrow. */
const ExampleScene = ({height, turn, children}) => {
  const viewport = useMemo(
    () => createViewport(PICTURE_WIDTH, height),
    [height],
  );
  return (
    <View style={[styles.exampleScene, {height}]}>
      <View style={sceneStyles.picturePlane}>
        <RestingStreet viewport={viewport} turn={turn} />
      </View>
      <View style={styles.exampleContent}>{children}</View>
    </View>
  );
};

export default ExampleScene;
