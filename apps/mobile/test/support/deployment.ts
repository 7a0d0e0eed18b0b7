import axios from 'axios';

/** Tells the app that its server is a real one, so that it turns to Stripe's and Expo's own modules. */
export function poseAsDeployment() {
  axios.interceptors.response.use((response) => {
    if (response.config.url?.endsWith('/app-config')) response.data.simulated = false;
    return response;
  });
}
