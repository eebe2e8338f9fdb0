// One entry for both maps: Metro moves what two lazy chunks share into the bundle that every visitor loads.
import 'leaflet/dist/leaflet.css';
import './focus.css';

export { LeafletPin } from './LeafletPin';
export { LeafletRoute } from './LeafletRoute';
