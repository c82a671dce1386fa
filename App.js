import { useFonts } from 'expo-font';
import { Entrance } from './navigation/Entrance.js';
import { AppFrame } from './src/components/AppFrame.js';
import { fontFiles } from './src/theme/fontFiles.js';

export function App() {
  const [hasFonts, fontError] = useFonts(fontFiles);
  return <AppFrame>{(hasFonts || fontError) && <Entrance />}</AppFrame>;
}
