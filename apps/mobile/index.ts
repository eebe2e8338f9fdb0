// Themes and the language must be ready before the router loads any screen.
import './styles/unistyles';
import './lib/i18n';
import 'expo-router/entry';
