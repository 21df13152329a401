import 'expo-router/entry';
import './services/startup/defineBackgroundSync.js';
