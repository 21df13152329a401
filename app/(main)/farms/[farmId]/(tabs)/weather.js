export { WeatherTab as default } from '../../../../../components/weather/ui/WeatherTab.js';
