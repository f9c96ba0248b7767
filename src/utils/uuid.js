import {v4} from 'uuid';

export const createUuid = random => v4({random: random.getBytes(16)});
