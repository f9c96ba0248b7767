import {useState} from 'react';
import {createUuid} from 'utils/uuid';
import useServices from './useServices';

/** Returns one UUID for the life of the component, so a repeated write targets one record. */
const useUuid = () => {
  const {random} = useServices();
  const [uuid] = useState(() => createUuid(random));
  return uuid;
};

export default useUuid;
