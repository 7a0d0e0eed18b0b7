import type { User } from '@scooter/core/api';
import { useQueryClient } from '@tanstack/react-query';
import { deviceFiles } from '../contexts/files/deviceFiles';
import type { LicenceValues } from '../types/accountForms';
import { useApi } from './useApi';
import { ME_KEY } from './useMe';

export function useSendLicence(): (values: LicenceValues) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();

  return async ({ front, back, number, expiry, categories }) => {
    const body = new FormData();
    body.append('number', number);
    body.append('expiry', expiry);
    body.append('categories', categories.join(','));
    body.append('front', await deviceFiles.toFormPart(front, 'front.jpg'));
    body.append('back', await deviceFiles.toFormPart(back, 'back.jpg'));

    const licence = await api.call('POST /me/licence', { body });
    await queryClient.cancelQueries({ queryKey: ME_KEY });
    queryClient.setQueryData<User>(ME_KEY, (me) => me && { ...me, licence });
    [front, back].forEach((photo) => deviceFiles.discard(photo));
  };
}
