import {createNativeStackNavigator} from '@react-navigation/native-stack';
import Container from './Container';

const Stack = createNativeStackNavigator();

/** The stack holds one stage at a time, so Back cannot lead past a sign-in or a PIN. */
export default function Stage({name, component}) {
  return (
    <Container>
      <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
        <Stack.Screen name={name} component={component} />
      </Stack.Navigator>
    </Container>
  );
}
