export * from "react-native-keyboard-controller/jest";
