import aizkorri from '../../assets/photos/aizkorri.jpg';
import picosDeEuropa from '../../assets/photos/picos-de-europa.jpg';
import sunset from '../../assets/photos/sunset.jpg';

export const photos = { sunset, aizkorri, picosDeEuropa };
