// A phone has the whole app on board, so the router starts it.
import 'expo-router/entry';
