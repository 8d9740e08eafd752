import type {
  CodeRequest,
  CodeVerification,
  Entitlement,
  OperatorContact,
  Profile,
  ProfileEdit,
  Receipt,
  SignInResponse,
} from '@certame/contract';

import type { HttpClient } from './httpClient';

export function createAccountEndpoints({ sendRequest }: HttpClient) {
  return {
    requestCode: (data: CodeRequest) =>
      sendRequest({ method: 'POST', url: '/auth/request-code', data }),
    verifyCode: (data: CodeVerification) =>
      sendRequest<SignInResponse>({ method: 'POST', url: '/auth/verify', data }),
    signOut: () => sendRequest({ method: 'POST', url: '/auth/sign-out', data: {} }),
    getProfile: () => sendRequest<Profile>({ url: '/profile' }),
    putProfile: (data: ProfileEdit) =>
      sendRequest<Profile>({ method: 'PUT', url: '/profile', data }),
    deleteAccount: () => sendRequest({ method: 'DELETE', url: '/account' }),
    getEntitlement: () => sendRequest<Entitlement>({ url: '/entitlement' }),
    postReceipt: (data: Receipt) =>
      sendRequest<Entitlement>({ method: 'POST', url: '/entitlement/receipts', data }),
    getOperatorContact: () => sendRequest<OperatorContact>({ url: '/legal/operator' }),
  };
}
