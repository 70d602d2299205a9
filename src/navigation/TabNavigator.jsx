import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {TileRoutesContext} from '../screens/more/MoreScreen';
import {getTabRoutes, getTileRoutes} from './menus';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

export function TabNavigator({routes, role}) {
  return (
    <TileRoutesContext value={getTileRoutes(routes, role)}>
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenOptions={{headerShown: false}}>
        {getTabRoutes(routes, role).map(({name, getComponent, tab}) => (
          <Tabs.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{tab}}
          />
        ))}
      </Tabs.Navigator>
    </TileRoutesContext>
  );
}
