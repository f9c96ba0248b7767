import ArtGallery from './art_gallery.svg';
import Bakery from './bakery.svg';
import Bank from './bank.svg';
import Beach from './beach.svg';
import BigWheel from './big_wheel.svg';
import BowlingAlley from './bowling_alley.svg';
import Bridge from './bridge.svg';
import BurgerBar from './burger_bar.svg';
import Cafe from './cafe.svg';
import CameraShop from './camera_shop.svg';
import Campsite from './campsite.svg';
import Castle from './castle.svg';
import Church from './church.svg';
import Circus from './circus.svg';
import Clock from './clock.svg';
import DressShop from './dress_shop.svg';
import Factory from './factory.svg';
import Farm from './farm.svg';
import Florist from './florist.svg';
import Fountain from './fountain.svg';
import FruitStall from './fruit_stall.svg';
import GiftShop from './gift_shop.svg';
import Hairdresser from './hairdresser.svg';
import Harbour from './harbour.svg';
import HatShop from './hat_shop.svg';
import Hospital from './hospital.svg';
import House from './house.svg';
import IceCreamStall from './ice_cream_stall.svg';
import Jeweller from './jeweller.svg';
import Library from './library.svg';
import Locksmith from './locksmith.svg';
import Market from './market.svg';
import Mountain from './mountain.svg';
import MusicShop from './music_shop.svg';
import Optician from './optician.svg';
import PetrolStation from './petrol_station.svg';
import Pharmacy from './pharmacy.svg';
import PoliceCar from './police_car.svg';
import Postbox from './postbox.svg';
import Pub from './pub.svg';
import Stadium from './stadium.svg';
import Telephone from './telephone.svg';
import Theatre from './theatre.svg';
import ToyShop from './toy_shop.svg';
import TrafficLights from './traffic_lights.svg';
import TrainStation from './train_station.svg';
import Tree from './tree.svg';
import Zoo from './zoo.svg';

/** SVG components by landmark iconKey. */
export default {
  art_gallery: ArtGallery,
  bakery: Bakery,
  bank: Bank,
  beach: Beach,
  big_wheel: BigWheel,
  bowling_alley: BowlingAlley,
  bridge: Bridge,
  burger_bar: BurgerBar,
  cafe: Cafe,
  camera_shop: CameraShop,
  campsite: Campsite,
  castle: Castle,
  church: Church,
  circus: Circus,
  clock: Clock,
  dress_shop: DressShop,
  factory: Factory,
  farm: Farm,
  florist: Florist,
  fountain: Fountain,
  fruit_stall: FruitStall,
  gift_shop: GiftShop,
  hairdresser: Hairdresser,
  harbour: Harbour,
  hat_shop: HatShop,
  hospital: Hospital,
  house: House,
  ice_cream_stall: IceCreamStall,
  jeweller: Jeweller,
  library: Library,
  locksmith: Locksmith,
  market: Market,
  mountain: Mountain,
  music_shop: MusicShop,
  optician: Optician,
  petrol_station: PetrolStation,
  pharmacy: Pharmacy,
  police_car: PoliceCar,
  postbox: Postbox,
  pub: Pub,
  stadium: Stadium,
  telephone: Telephone,
  theatre: Theatre,
  toy_shop: ToyShop,
  traffic_lights: TrafficLights,
  train_station: TrainStation,
  tree: Tree,
  zoo: Zoo,
};
