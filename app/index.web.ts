import '@expo/metro-runtime';
// A browser fetches each route when it is opened. Imported here, those that lead to Home come in the first file.
import './src/app/_layout';
import './src/app/(member)/_layout';
import './src/app/(member)/(tabs)/_layout';
import './src/app/(member)/(tabs)/index';
import 'expo-router/entry';
