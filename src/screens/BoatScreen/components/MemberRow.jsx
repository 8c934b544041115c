import { useState } from 'react'
import { useSelector } from 'react-redux'

import { useMutation } from '../../../hooks/index.js'
import { removeMember } from '../../../store/apis/crew.js'
import { selectUser } from '../../../store/session/index.js'
import { ConfirmDialog, IconButton, Row } from '../../../ui/index.js'

export function MemberRow ({ boat, member: { userId, displayName, email, role } }) {
  const isMe = useSelector(selectUser)?.id === userId
  const [remove] = useMutation(removeMember)
  const [isAsking, setIsAsking] = useState(false)
  const isOwner = role === 'owner'
  const canRemove = boat.role === 'owner' && !isOwner

  return (
    <>
      <Row
        icon={isOwner ? 'ship-wheel' : 'account-outline'}
        title={isMe ? `${displayName} (you)` : displayName}
        detail={isOwner ? 'Owner' : email}
        actions={canRemove && <IconButton icon='account-remove-outline' label={`Remove ${displayName}`} onPress={() => setIsAsking(true)} />}
      />
      {isAsking && (
        <ConfirmDialog
          title={`Remove ${displayName}?`}
          message={`They lose sight of ${boat.name} and its trips at once. Trip links that you sent them work until you revoke those too.`}
          confirmLabel='Remove'
          isDanger
          onConfirm={() => remove({ boatId: boat.id, userId })}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  )
}
