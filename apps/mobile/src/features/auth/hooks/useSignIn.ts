import { useMutation } from '@tanstack/react-query';
import { signIn } from '../services/signIn.service';

export const useSignIn = () => useMutation({ mutationFn: signIn });
