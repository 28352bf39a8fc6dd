import './checkAndroidProject';
import './checkIosProject';
import './checkLocalModules';
